import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useScreenFrame } from '../../hooks/useScreenFrame';
import { useIsWide } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';

const LONG_TITLE_LENGTH = 28;

const getTitleVariant = (isTopLevel, isCompact) => {
  if (isTopLevel) return isCompact ? 'title' : 'display';
  return isCompact ? 'heading' : 'title';
};

/** The header does not scroll, so on a phone a long title gets smaller type. */
export const PageHeader = ({ title, eyebrow, actions }) => {
  const navigation = useNavigation();
  const { isTopLevel } = useScreenFrame();
  const isCompact = !useIsWide() && title?.length > LONG_TITLE_LENGTH;
  return (
    <Row gap="md">
      {!isTopLevel && <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />}
      <Stack gap="none" isFlexible>
        {Boolean(eyebrow) && (
          <AppText variant="detail" tone="textSecondary" numberOfLines={1}>
            {eyebrow}
          </AppText>
        )}
        <AppText variant={getTitleVariant(isTopLevel, isCompact)} role="heading" aria-level={1} numberOfLines={3}>
          {title}
        </AppText>
      </Stack>
      {actions && <Row>{actions}</Row>}
    </Row>
  );
};

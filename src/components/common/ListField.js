import Plus from 'lucide-react-native/icons/plus';
import { AppText, ErrorText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Row, Stack } from './Layout';

/** Edits the array field `name`. `renderItem(itemName)` renders the fields of one item, such as "parts[0]". */
export const ListField = ({ form, name, label, itemLabel, newItem, renderItem }) => (
  <form.Field name={name} mode="array">
    {(field) => (
      <Stack gap="sm">
        <AppText variant="label">{label}</AppText>
        {field.state.value.map((_, index) => (
          <Card key={index} role="group" aria-label={`${itemLabel} ${index + 1}`}>
            {renderItem(`${name}[${index}]`)}
            <Row>
              <Button variant="link" label={`Remove ${itemLabel}`} onPress={() => field.removeValue(index)} />
            </Row>
          </Card>
        ))}
        <ErrorText>{field.state.meta.errors[0]}</ErrorText>
        <Button variant="secondary" icon={Plus} label={`Add a ${itemLabel}`} onPress={() => field.pushValue(newItem)} />
      </Stack>
    )}
  </form.Field>
);

import { useIsDesktop } from '../../hooks/useTheme';
import { AddButton, Button, ListPage, Row } from '../common';

/**
 * A `ListPage` of rows that managers add. `rowNoun` names one. `tools` are the props of links to related screens,
 * which go in the header of a desktop window, and above the rows elsewhere.
 */
export const DirectoryPage = ({ rowNoun, onAdd, tools, ...listProps }) => {
  const isDesktop = useIsDesktop();
  const toolLinks = tools && (
    <Row isWrapping gap="xs">
      {tools.map((tool) => (
        <Button key={tool.label} variant="link" {...tool} />
      ))}
    </Row>
  );
  const actions = (
    <>
      {isDesktop && toolLinks}
      <AddButton label={`Add ${rowNoun}`} onPress={onAdd} />
    </>
  );

  return (
    <ListPage
      actions={actions}
      header={!isDesktop && toolLinks}
      emptyAction={{ label: `Add your first ${rowNoun}`, onPress: onAdd }}
      {...listProps}
    />
  );
};

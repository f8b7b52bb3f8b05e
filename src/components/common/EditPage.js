import { useRoute } from '@react-navigation/native';
import { DetailPage } from './DetailPage';

/** Renders `children(row)` for the row that the route's `id` names, or `children(null)` to create one. */
export const EditPage = ({ children, ...detailProps }) => {
  const id = useRoute().params?.id;
  return id ? (
    <DetailPage id={id} hidesArchived {...detailProps}>
      {children}
    </DetailPage>
  ) : (
    children(null)
  );
};

import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Returns a function that opens the form `routeName`. The row saved there becomes the value of `fieldName`. */
export const useAddRowForField = (form, fieldName, routeName) => {
  const navigation = useNavigation();
  const { addedField, addedId } = useRoute().params ?? {};

  useEffect(() => {
    if (addedField !== fieldName) return;
    form.setFieldValue(fieldName, addedId);
    navigation.setParams({ addedField: undefined, addedId: undefined });
  }, [navigation, form, fieldName, addedField, addedId]);
  return () => navigation.navigate(routeName, { forField: fieldName });
};

/** Returns a function that leaves a saved form, and passes the row's id to the field that opened it, if one did. */
export const useReturnWithRow = () => {
  const navigation = useNavigation();
  const forField = useRoute().params?.forField;

  return ({ id }) => {
    const { name, params } = navigation.getState().routes.at(-2);
    if (forField) navigation.popTo(name, { ...params, addedField: forField, addedId: id });
    else navigation.goBack();
  };
};

import { useRows } from './useRows';

/** Returns the source of the organization's guides, with `guide`: that of the model `modelId`, if it has one. */
export const useGuide = (modelId) => {
  const source = useRows('guides');
  return { ...source, guide: source.rows.find((guide) => guide.modelId === modelId) };
};

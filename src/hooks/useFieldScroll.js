import { createContext, use, useEffect, useRef } from 'react';
import { SPACE } from '../theme/tokens';

const mountedFields = new Set();

/** Holds the ref of the enclosing page's ScrollView. A list page and a sheet have none. */
export const PageScrollContext = createContext(null);

/** Returns the ref for the view of the field `name`, which lets `scrollToField` find it. */
export const useFieldScroll = (form, name) => {
  const scrollRef = use(PageScrollContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!scrollRef) return undefined;
    const field = { form, name, viewRef, scrollRef };
    mountedFields.add(field);
    return () => mountedFields.delete(field);
  }, [form, name, scrollRef]);
  return viewRef;
};

/** Scrolls the field `name` of `form` to the top of its page, if it is mounted on one. */
export const scrollToField = (form, name) => {
  const field = [...mountedFields].find((candidate) => candidate.form === form && candidate.name === name);
  if (!field) return;
  const scrollView = field.scrollRef.current;
  field.viewRef.current.measureLayout(scrollView.getInnerViewRef(), (_, y) =>
    scrollView.scrollTo({ y: Math.max(0, y - SPACE.md) }),
  );
};

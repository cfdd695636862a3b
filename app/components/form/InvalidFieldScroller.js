import { createContext, useContext, useEffect, useRef, useState } from 'react';

// Keeps the field below the status bar and the browser's toast.
const TOP_CLEARANCE = 80;

const InvalidFieldsContext = createContext(new Set());
const scrollListeners = new Set();

/** Makes each InvalidFieldScroller show its first invalid field, if it has one. */
export function revealInvalidFields() {
  scrollListeners.forEach((listener) => listener());
}

/** Returns the ref for a field's view, which is registered with the enclosing scroller while `isInvalid`. */
export function useInvalidFieldRef(isInvalid) {
  const invalidFields = useContext(InvalidFieldsContext);
  const fieldRef = useRef(null);
  useEffect(() => {
    const field = fieldRef.current;
    if (isInvalid) invalidFields.add(field);
    return () => invalidFields.delete(field);
  }, [invalidFields, isInvalid]);
  return fieldRef;
}

function measureTop(field, scrollView) {
  return new Promise((resolve) => {
    field.measureLayout(scrollView.getInnerViewRef(), (left, top) => resolve(top));
  });
}

/** Wraps the content of the scroll view `scrollViewRef`. Pickers and chips take no focus that would scroll it. */
export default function InvalidFieldScroller({ scrollViewRef, children }) {
  const [invalidFields] = useState(() => new Set());

  useEffect(() => {
    async function scrollToFirstField() {
      if (invalidFields.size === 0) return;
      const scrollView = scrollViewRef.current;
      const tops = await Promise.all([...invalidFields].map((field) => measureTop(field, scrollView)));
      scrollView.scrollTo({ y: Math.max(0, Math.min(...tops) - TOP_CLEARANCE) });
    }
    scrollListeners.add(scrollToFirstField);
    return () => scrollListeners.delete(scrollToFirstField);
  }, [invalidFields, scrollViewRef]);

  return <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>;
}

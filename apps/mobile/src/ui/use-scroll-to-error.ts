import { useCallback, useEffect, useRef, useState } from 'react';
import type { ViewInstance } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Room above an error for its field's label and input. */
const FIELD_CLEARANCE = 160;

function measureTop(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => {
    view.measureLayout(ancestor, (_left, top) => {
      resolve(top);
    });
  });
}

/** Scrolls to the topmost registered error when the first one appears or `submitCount` changes. */
export function useScrollToError(submitCount: number) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const errorViewsRef = useRef(new Set<ViewInstance>());
  const [hasErrors, setHasErrors] = useState(false);

  const registerErrorView = useCallback((view: ViewInstance) => {
    const errorViews = errorViewsRef.current;
    errorViews.add(view);
    setHasErrors(true);
    return () => {
      errorViews.delete(view);
      setHasErrors(errorViews.size > 0);
    };
  }, []);

  useEffect(() => {
    const content = contentRef.current;
    const errorViews = [...errorViewsRef.current];
    if (!content || errorViews.length === 0) {
      return;
    }
    void Promise.all(errorViews.map((view) => measureTop(view, content))).then((offsets) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(Math.min(...offsets) - FIELD_CLEARANCE, 0) });
    });
  }, [hasErrors, submitCount]);

  return { scrollViewRef, contentRef, registerErrorView };
}

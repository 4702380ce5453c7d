import { createContext, use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewInstance } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '../../shared/theme/layout';
import { BottomInset } from '../BottomInset';
import { PageContent } from '../PageContent';

/** The distance from the caret to the keyboard, which fits a three-line error message. */
const KEYBOARD_OFFSET = 88;

const ScrollToViewContext = createContext<((view: ViewInstance) => void) | null>(null);

/** The scrolling page of a form that covers the tab bar. It keeps the caret above the keyboard. */
export function FormPage({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToView(view: ViewInstance): void {
    if (contentRef.current === null) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: top - SPACING.md });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      disableScrollOnKeyboardHide
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    >
      <View ref={contentRef} collapsable={false}>
        <ScrollToViewContext value={scrollToView}>
          <PageContent>{children}</PageContent>
        </ScrollToViewContext>
        <BottomInset />
      </View>
    </KeyboardAwareScrollView>
  );
}

interface ScrollTargetProps {
  /** The ref of a react-hook-form field. A failed submit calls focus on the first invalid one. */
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** Scrolls children to the top of the enclosing FormPage when focus is called on ref. */
export function ScrollTarget({ ref, children }: ScrollTargetProps): ReactNode {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<ViewInstance>(null);

  useImperativeHandle(ref, () => ({
    focus: () => {
      if (viewRef.current !== null) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

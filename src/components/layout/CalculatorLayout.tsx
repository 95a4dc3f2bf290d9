import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';
import { useLayout } from '@/theme/useLayout';

import type { KeyboardBarProps } from './KeyboardBar';
import { PageLayout } from './PageLayout';
import { ScreenHeader } from './ScreenHeader';
import { TwoPaneLayout } from './TwoPaneLayout';
import { Footnote } from '../clinical/Footnote';
import { NewBabyButton } from '../clinical/NewBabyButton';

interface CalculatorLayoutProps {
  title: string;
  subtitle: string;
  inputs: ReactNode;
  results: ReactNode;
  resultsTestID: string;
  footnotes: readonly string[];
  keyboardBar: KeyboardBarProps;
}

/** A calculator's inputs and results: one pane on a phone, and two on a tablet. */
export function CalculatorLayout({
  title,
  subtitle,
  inputs,
  results,
  resultsTestID,
  footnotes,
  keyboardBar,
}: CalculatorLayoutProps): ReactElement {
  const { isTwoPane } = useLayout();
  const header = <ScreenHeader title={title} subtitle={subtitle} trailing={<NewBabyButton />} />;
  const footnote = <Footnote notes={footnotes} />;
  const resultsPane = (
    <View testID={resultsTestID} style={styles.results}>
      {results}
    </View>
  );

  if (isTwoPane) {
    const inputsPane = (
      <>
        {inputs}
        {footnote}
      </>
    );
    return (
      <TwoPaneLayout
        header={header}
        keyboardBar={keyboardBar}
        left={inputsPane}
        right={resultsPane}
      />
    );
  }

  return (
    <PageLayout header={header} keyboardBar={keyboardBar}>
      {inputs}
      {resultsPane}
      {footnote}
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  results: { gap: space.md },
});

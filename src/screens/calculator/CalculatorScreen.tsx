import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { CalculatorProvider } from '@/components/calculator/CalculatorProvider';
import { HeaderActions } from '@/components/calculator/HeaderActions';
import { useDraftEditor } from '@/components/calculator/useDraftEditor';
import type { ScreenProps } from '@/navigation/types';

export default function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const navigation = useNavigation();
  const { editor, switchDraft } = useDraftEditor(route.params);
  const renderHeaderActions = useCallback(
    () => <HeaderActions onNewCalculation={() => switchDraft()} />,
    [switchDraft],
  );

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: renderHeaderActions });
  }, [navigation, renderHeaderActions]);

  return (
    <CalculatorProvider key={editor.editorId} editor={editor}>
      <CalculatorLayout />
    </CalculatorProvider>
  );
}

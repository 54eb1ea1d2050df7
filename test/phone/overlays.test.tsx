import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { Sheet } from '@/components/common';
import { showToast, useOverlays } from '@/contexts/overlays';
import { PLA_SPOOL } from '../support/stock';
import { launchApp, openUrl } from './support/phoneApp';

async function openLogUseSheet() {
  await launchApp({ changes: PLA_SPOOL, initialUrl: 'layerworth://items/pla' });
  fireEvent.press(await screen.findByText('Log use'));
}

async function openDiscardDialog() {
  await openLogUseSheet();
  fireEvent.changeText(screen.getByLabelText('Amount'), '12');
  fireEvent.press(screen.getByLabelText('Close'));
  await screen.findByText('Discard');
}

function renderSheets(titles) {
  return (
    <View>
      {titles.map(title => (
        <Sheet key={title} title={title} onClose={jest.fn()} />
      ))}
    </View>
  );
}

beforeEach(() => useOverlays.setState(useOverlays.getInitialState()));

describe('on iOS', () => {
  test('a confirmation over a sheet presents no second modal', async () => {
    await openDiscardDialog();

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('a sheet is not presented while an earlier sibling is open', () => {
    render(renderSheets(['First', 'Second']));

    expect(screen.queryByText('Second')).toBeNull();
  });

  test('a waiting sheet is presented when its sibling closes', () => {
    render(renderSheets(['First', 'Second']));

    screen.rerender(renderSheets(['Second']));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  test('a sheet inside another is presented at once', () => {
    render(
      <Sheet title="Parent" onClose={jest.fn()}>
        {renderSheets(['Child'])}
      </Sheet>,
    );

    expect(screen.getByText('Child')).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  afterEach(() => {
    Platform.OS = 'ios';
  });

  test('a toast is drawn outside a sheet whose screen is covered', async () => {
    await openLogUseSheet();
    Platform.OS = 'android';
    await openUrl('layerworth://settings');

    act(() => showToast({ message: 'Saved' }));

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    const coveredSheet = within(screen.UNSAFE_getByType(Modal));
    expect(coveredSheet.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
  });
});

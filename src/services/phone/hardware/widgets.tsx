import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { openStore } from '@/store/openStore';
import type { CoreServices } from '../../core';
import { WIDGET_NAMES, type WidgetContent, type Widgets } from '../../hardware';
import { buildWidgetContent } from '../../widgetContent';
import { WidgetCard } from './WidgetCard';

function renderThemes(content: WidgetContent, { height }: WidgetInfo) {
  return {
    light: <WidgetCard content={content} height={height} scheme="light" />,
    dark: <WidgetCard content={content} height={height} scheme="dark" />,
  };
}

export const androidWidgets: Widgets = {
  async update(buildContent) {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: widgetInfo => renderThemes(buildContent(widgetName), widgetInfo),
      });
    }
  },
};

/** Android runs this headless task when a widget is added, resized or due for its update. */
export function registerWidgetTask({ device, locale }: CoreServices): void {
  registerWidgetTaskHandler(async ({ widgetInfo, widgetAction, renderWidget }) => {
    const widgetName = WIDGET_NAMES.find(name => name === widgetInfo.widgetName);
    if (!widgetName || widgetAction === 'WIDGET_DELETED') {
      return;
    }
    const store = await openStore(device, locale.currency);
    renderWidget(renderThemes(buildWidgetContent(widgetName, store, locale), widgetInfo));
  });
}

import SlicerImportScreen from '@/screens/slicer/SlicerImportScreen';
import ViewerScreen from '@/screens/viewer/ViewerScreen';
import type { Routes } from '../route';

export type ModelsParams = {
  SlicerImport: { draftId?: string } | undefined;
  Viewer: undefined;
};

export const modelsRoutes: Routes<ModelsParams> = {
  SlicerImport: {
    screen: SlicerImportScreen,
    path: 'slicer-import',
    title: 'slicer:title',
    sections: ['calculator'],
  },
  Viewer: {
    screen: ViewerScreen,
    path: 'viewer',
    title: 'navigation:Viewer.title',
    sections: ['calculator'],
  },
};

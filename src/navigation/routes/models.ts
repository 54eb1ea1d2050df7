import type { Routes } from '../route';

export type ModelsParams = {
  SlicerImport: { draftId?: string } | undefined;
  Viewer: { draftId?: string } | undefined;
};

export const modelsRoutes: Partial<Routes<ModelsParams>> = {};

import type { Routes } from '../route';

export type ModelsParams = {
  SlicerImport: { fileId?: string; draftId?: string; infillPct?: string } | undefined;
  Viewer: { fileId?: string; draftId?: string; infillPct?: string } | undefined;
};

export const modelsRoutes: Partial<Routes<ModelsParams>> = {};

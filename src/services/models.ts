export interface ModelServices {}

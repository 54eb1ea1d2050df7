export interface TeamServices {}

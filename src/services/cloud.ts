export interface CloudServices {}

export interface OfficeServices {}

export interface HardwareServices {}

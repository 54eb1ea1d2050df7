// Generates G-code for tests and benchmarks.

export const MOVE_LINE = 'G1 X104.512 Y98.204 E.03161\n';

export function buildGcode(head: string, tail: string, moveCount = 200): string {
  return `${head}\nG28\n${MOVE_LINE.repeat(moveCount)}${tail}\n`;
}

/** 42.5 g of orange PLA, printed in 1 h 30 min on a Prusa MK4. */
export const PRUSA_TAIL = `; filament used [mm] = 14249.52
; filament used [cm3] = 34.27
; filament used [g] = 42.50
; total filament used [g] = 42.50
; total filament used for wipe tower [g] = 1.10
; estimated first layer printing time (normal mode) = 41s
; estimated printing time (silent mode) = 1h 35m 0s
; estimated printing time (normal mode) = 1h 30m 0s
; extruder_colour = ""
; filament_colour = #FF8000
; filament_density = 1.24
; filament_diameter = 1.75
; filament_settings_id = "Generic PLA @MK4"
; filament_type = PLA
; printer_model = MK4IS
; printer_settings_id = Original Prusa MK4 0.4 nozzle`;

import { PRUSA_TAIL } from '../../../../dev/slicerFiles/gcodeFiles';

const BAMBU_CONFIG = `; filament_colour = #FFFFFF;#BCBCBC;#161616
; extruder_colour = #018001
; filament_diameter = 1.75,1.75,1.75
; filament_type = PLA;ASA;PETG
; wall_loops = 2`;

/** The comments that each slicer writes before and after the moves, and what they mean. */
export const GCODE_SAMPLES = [
  {
    slicer: 'PrusaSlicer',
    tail: PRUSA_TAIL,
    seconds: 5400,
    filaments: [{ type: 'PLA', profileName: 'Generic PLA', color: '#ff8000', grams: 42.5 }],
  },
  {
    slicer: 'PrusaSlicer with an unused slot and a print of over a day',
    tail: `; filament used [g] = 1.20, 0, 0.29
; estimated printing time (normal mode) = 1d 2h 3m 4s
; extruder_colour = #FF8000;#DB5182;#3EC0FF;#FF4F4F
; filament_colour = #000000;#000000;#000000;#000000
; filament_settings_id = "PLA; matte";"ABS";"Grünes PETG";"PLA"
; filament_type = PLA;ABS;PETG;PLA`,
    seconds: 93_784,
    filaments: [
      { slot: 1, type: 'PLA', color: '#ff8000', grams: 1.2 },
      { slot: 3, type: 'PETG', color: '#3ec0ff', grams: 0.29, profileName: 'Grünes PETG' },
    ],
  },
  {
    slicer: 'PrusaSlicer with density 0',
    tail: '; filament used [mm] = 425.9\n; filament used [g] = 0.00\n; filament_density = 0',
    seconds: null,
    filaments: [{ grams: null, density: null, lengthMm: 425.9 }],
  },
  {
    slicer: 'Slic3r 1.2',
    tail: '; filament used = 900.0mm (6.4cm3)\n; filament_diameter = 3',
    seconds: null,
    filaments: [{ lengthMm: 900, volumeCm3: 6.4, diameterMm: 3 }],
  },
  {
    slicer: 'Slic3r 1.3.1',
    tail: '; filament_length_m = 0.2904 \n; filament_volume_cm3 = 0.6984',
    seconds: null,
    filaments: [{ lengthMm: 290.4, volumeCm3: 0.6984 }],
  },
  {
    slicer: 'Slic3r Prusa Edition',
    tail: `; filament used = 1360.0mm (3.3cm3)\n; filament used = 4.1
; filament used = 238.1mm (0.6cm3)\n; filament used = 0.7
; estimated printing time (normal mode) = 57m 15s`,
    seconds: 3435,
    filaments: [
      { slot: 1, grams: 4.1 },
      { slot: 2, grams: 0.7 },
    ],
  },
  {
    slicer: 'OrcaSlicer',
    head: '; model printing time: 5m 38s; total estimated time: 11m 26s',
    tail: `; filament cost = 0.01; total filament used [g] = 0.59\n${BAMBU_CONFIG}`,
    seconds: 686,
    filaments: [{ type: 'PLA', color: '#ffffff', grams: 0.59 }],
  },
  {
    slicer: 'Bambu Studio',
    head: `; model printing time: 2h 1m 52s; total estimated time: 2h 9m 5s
; total filament volume [cm^3] : 18892.34,7013.35
; total filament weight [g] : 23.43,8.70
; filament: 1,3\n${BAMBU_CONFIG}`,
    seconds: 7745,
    filaments: [
      { slot: 1, type: 'PLA', grams: 23.43, volumeCm3: 18.89234 },
      { slot: 3, type: 'PETG', grams: 8.7, color: '#161616' },
    ],
  },
  {
    slicer: 'Bambu Studio without slot numbers',
    head: `; total filament weight [g] : 8.70\n${BAMBU_CONFIG}\n  T2\nT1000`,
    tail: 'T255',
    seconds: null,
    filaments: [{ slot: 3, type: 'PETG', grams: 8.7 }],
  },
  {
    slicer: 'Bambu Studio with ambiguous slots',
    head: `; total filament weight [g] : 23.43,8.70\n${BAMBU_CONFIG}\nT0`,
    seconds: null,
    filaments: [
      { type: null, grams: 23.43 },
      { type: null, grams: 8.7 },
    ],
  },
  {
    slicer: 'Bambu Studio 1.7',
    head: `; model printing time: 6m 11s; total estimated time: 13m 12s\n${BAMBU_CONFIG}\nT1`,
    seconds: 792,
    filaments: [{ type: 'ASA', grams: null }],
  },
  {
    slicer: 'Cura Marlin with two extruders',
    head: ';FLAVOR:Marlin\n;TIME:2656\n;Filament used: 1.69016m, 0.175m',
    seconds: 2656,
    filaments: [
      { slot: 1, lengthMm: 1690.16 },
      { slot: 2, lengthMm: 175 },
    ],
  },
  {
    slicer: 'Cura volumetric',
    head: ';TIME:34\n;Filament used: 0mm3, 52.5mm3',
    seconds: 34,
    filaments: [{ slot: 2, volumeCm3: 0.0525, lengthMm: null }],
  },
  {
    slicer: 'CuraEngine with placeholders',
    head: ';TIME:6666\n;Filament used: 0m\n;TIME_ELAPSED:12.5',
    tail: ';TIME_ELAPSED:1879.5',
    seconds: 1879.5,
    filaments: [],
  },
  {
    slicer: 'Cura with a real time of 6666 seconds',
    head: ';TIME:6666\n;Filament used: 4.2m',
    seconds: 6666,
    filaments: [{ lengthMm: 4200 }],
  },
  {
    slicer: 'Luban',
    head: ';estimated_time(s): 950.5\n;matierial_weight: 4.5\n;nozzle_0_material: PETG\n;TIME:6666\n;Filament used: 0m',
    seconds: 950.5,
    filaments: [{ type: 'PETG', grams: 4.5 }],
  },
  {
    slicer: 'Cura Griffin',
    head: ';EXTRUDER_TRAIN.1.MATERIAL.VOLUME_USED:875\n;PRINT.TIME:1680',
    seconds: 1680,
    filaments: [{ slot: 2, volumeCm3: 0.875 }],
  },
  {
    slicer: 'Cura UltiGCode',
    head: ';FLAVOR:UltiGCode\n;TIME:5622\n;MATERIAL:18720\n;MATERIAL2:0',
    seconds: 5622,
    filaments: [{ type: null, volumeCm3: 18.72 }],
  },
  {
    slicer: 'Creality Print stating the spool weight',
    head: ';TIME:2628.38\n;Filament used:310.5m\n;Material Type:PLA\n;Material Density:1.24\n;Filament Weight:1000',
    seconds: 2628.38,
    filaments: [{ type: 'PLA', grams: null, lengthMm: 310_500, density: 1.24 }],
  },
  {
    slicer: 'Creality Print stating the print weight',
    head: ';TIME:891.355\n;Filament used:3.92071m\n;Filament Weight:11.69',
    seconds: 891.355,
    filaments: [{ grams: 11.69 }],
  },
  {
    slicer: 'Simplify3D 4',
    head: ';   printMaterial,PLA\n;   filamentDensities,1.25|1.25',
    tail: ';   Build time: 1 hour 10 minutes\n;   Filament length: 641.3 mm (0.64 m)\n;   Plastic weight: 1.93 g (0.00 lb)',
    seconds: 4200,
    filaments: [{ type: 'PLA', grams: 1.93, density: 1.25 }],
  },
  {
    slicer: 'Simplify3D 5',
    tail: ';   Build Time: 2 hours 3 min 4 sec\n;   Material Length: 641.3 mm\n;   Material Weight: 1.93 g',
    seconds: 7384,
    filaments: [{ grams: 1.93, lengthMm: 641.3 }],
  },
  {
    slicer: 'ideaMaker',
    head: ';Filament Diameter #1: 1.750\n;Filament Density #1: 1240.00\n;Filament Type #1: PLA',
    tail: ';Print Time: 744\n;Material#1 Used: 422.7\n;Material#2 Used: 0.0',
    seconds: 744,
    filaments: [{ type: 'PLA', lengthMm: 422.7, diameterMm: 1.75, density: 1.24 }],
  },
  {
    slicer: 'KISSlicer 1',
    tail: '; Estimated Build Time:   7.5 minutes\n;    Ext 2 =   298.83 mm  (0.719 cm^3)',
    seconds: 450,
    filaments: [{ slot: 2, lengthMm: 298.83, volumeCm3: 0.719 }],
  },
  {
    slicer: 'KISSlicer 2',
    head: '; >   > Material: PLA\n; fiber_dia_mm = 1.75',
    tail: `; Estimated-in-GUI Build Time: 12.00 minutes
; Calculated-during-export Build Time: 10.16 minutes
;    Ext #1  =   305.09 mm  (0.734 cm^3)`,
    seconds: 609.6,
    filaments: [{ type: 'PLA', lengthMm: 305.09 }],
  },
  {
    slicer: 'Kiri:Moto',
    tail: '; --- filament used: 225.03 mm ---\n; --- print time: 806s ---',
    seconds: 806,
    filaments: [{ lengthMm: 225.03 }],
  },
  {
    slicer: 'FlashPrint',
    head: ';right_extruder_material: PLA\n;right_extruder_material_density: 1.24',
    seconds: null,
    filaments: [{ type: 'PLA', density: 1.24, grams: null, lengthMm: null }],
  },
  {
    slicer: 'IceSL with a profile that states totals',
    head: '; filament_used_g : \t2.5\n; estimated_print_time_s : \t600',
    seconds: 600,
    filaments: [{ grams: 2.5 }],
  },
];

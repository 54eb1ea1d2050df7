import { bundleFunctions } from './bundleFunctions';

bundleFunctions('functions/src/index.ts', 'functions/lib/index.js');

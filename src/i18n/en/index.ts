import additions from './additions.json';
import analysis from './analysis.json';
import backup from './backup.json';
import batches from './batches.json';
import bottles from './bottles.json';
import calculators from './calculators.json';
import common from './common.json';
import csv from './csv.json';
import labels from './labels.json';
import learn from './learn.json';
import more from './more.json';
import photos from './photos.json';
import pro from './pro.json';
import readings from './readings.json';
import settings from './settings.json';
import tasks from './tasks.json';
import tasting from './tasting.json';

export const englishStrings = {
  additions,
  analysis,
  backup,
  batches,
  bottles,
  calculators,
  common,
  csv,
  labels,
  learn,
  more,
  photos,
  pro,
  readings,
  settings,
  tasks,
  tasting,
};

import account from './account.json';
import backup from './backup.json';
import calculator from './calculator.json';
import catalog from './catalog.json';
import clients from './clients.json';
import common from './common.json';
import documents from './documents.json';
import equipment from './equipment.json';
import finance from './finance.json';
import home from './home.json';
import lock from './lock.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import orders from './orders.json';
import plans from './plans.json';
import scanner from './scanner.json';
import settings from './settings.json';
import signIn from './signIn.json';
import slicer from './slicer.json';
import stock from './stock.json';
import stockImport from './stockImport.json';
import sync from './sync.json';
import tags from './tags.json';
import team from './team.json';
import viewer from './viewer.json';
import widgets from './widgets.json';

export const en = {
  account,
  backup,
  calculator,
  catalog,
  clients,
  common,
  documents,
  equipment,
  finance,
  home,
  lock,
  navigation,
  notifications,
  orders,
  plans,
  scanner,
  settings,
  signIn,
  slicer,
  stock,
  stockImport,
  sync,
  tags,
  team,
  viewer,
  widgets,
};

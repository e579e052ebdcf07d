import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BackupParamList } from './routes/backupRoutes';
import type { BottleParamList } from './routes/bottleRoutes';
import type { CalculatorParamList } from './routes/calculatorRoutes';
import type { CsvParamList } from './routes/csvRoutes';
import type { EntryParamList } from './routes/entryRoutes';
import type { JournalParamList } from './routes/journalRoutes';
import type { LabelParamList } from './routes/labelRoutes';
import type { LearnParamList } from './routes/learnRoutes';
import type { ProParamList } from './routes/proRoutes';
import type { TaskParamList } from './routes/taskRoutes';

export type TabParamList = {
  Cellar: undefined;
  Inventory: undefined;
  ToDo: undefined;
  Learn: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & BackupParamList &
  BottleParamList &
  CalculatorParamList &
  CsvParamList &
  EntryParamList &
  JournalParamList &
  LabelParamList &
  LearnParamList &
  ProParamList &
  TaskParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation reads this global interface to type useNavigation.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}

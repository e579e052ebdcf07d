import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

export type WineIconName = 'demijohn' | 'demijohn-outline' | 'bottle' | 'bottle-outline';

export type IconName = IoniconsIconName | WineIconName;

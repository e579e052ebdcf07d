import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { colors } from '../constants/theme';
import { useMotion } from '../context/MotionContext';
import { BackgroundEffects } from './BackgroundEffects';
import { backupRoutes } from './routes/backupRoutes';
import { bottleRoutes } from './routes/bottleRoutes';
import { calculatorRoutes } from './routes/calculatorRoutes';
import { csvRoutes } from './routes/csvRoutes';
import { entryRoutes } from './routes/entryRoutes';
import { journalRoutes } from './routes/journalRoutes';
import { labelRoutes } from './routes/labelRoutes';
import { learnRoutes } from './routes/learnRoutes';
import { proRoutes } from './routes/proRoutes';
import { taskRoutes } from './routes/taskRoutes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function RootNavigator(): ReactElement {
  const { isMotionReduced } = useMotion();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs">
          {() => (
            <>
              <TabNavigator />
              <BackgroundEffects />
            </>
          )}
        </Stack.Screen>
        {backupRoutes}
        {bottleRoutes}
        {calculatorRoutes}
        {csvRoutes}
        {entryRoutes}
        {journalRoutes}
        {labelRoutes}
        {learnRoutes}
        {proRoutes}
        {taskRoutes}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

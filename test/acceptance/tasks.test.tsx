import { screen } from '@testing-library/react-native';
import { tasks } from '../../src/database/schema';
import { enterText, pressButton, pressTab, renderApp } from '../renderApp';

test.each(['denied', 'failing'])(
  'check 7: with %s notifications a task saves with a "Reminder off" badge and no error',
  async behavior => {
    const { database, reminders } = await renderApp();
    reminders.behavior = behavior;

    await pressTab('To Do');
    await pressButton('Add task');
    await enterText('Title', 'Order corks');
    expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
    await pressButton('Save task');

    expect(await screen.findByText('Reminder off')).toBeOnTheScreen();
    expect(screen.getByText(/^Task saved/)).toBeOnTheScreen();
    expect(screen.queryByText(/couldn't/)).not.toBeOnTheScreen();
    expect(await database.select().from(tasks)).toMatchObject([
      { title: 'Order corks', remind: false, notificationId: null },
    ]);
  },
);

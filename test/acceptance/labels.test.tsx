import { fireEvent, screen } from '@testing-library/react-native';
import { openLabelDesigner, renderLabelDesigner } from '../labelDesigner';
import { enterText, launchApp, pressButton, pressRadio, pressTab } from '../renderApp';

const TEXT_BY_FIELD = {
  'Wine name': 'Côte du Jardin',
  Vintage: '2024',
  Style: 'Dry red',
  ABV: '13% vol',
  'Your own words': 'First harvest\nSouth fence',
};

test('check 11: saved label settings load after a force-quit', async () => {
  const services = await renderLabelDesigner();
  await pressRadio('Hillside');
  await pressTab('Text');
  for (const [field, text] of Object.entries(TEXT_BY_FIELD)) await enterText(field, text);
  await pressTab('Colours');
  await pressRadio('Forest');
  await pressTab('Font');
  await pressRadio('Cinzel');
  fireEvent(screen.getByLabelText('Text size'), 'valueChange', 85);
  await pressTab('Image');
  await pressButton('Library');
  await pressButton('Save');

  await launchApp(services);
  await openLabelDesigner();

  expect(screen.getByRole('radio', { name: 'Hillside' })).toBeChecked();
  await pressTab('Text');
  for (const [field, text] of Object.entries(TEXT_BY_FIELD)) {
    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
  }
  await pressTab('Colours');
  expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
  await pressTab('Font');
  expect(screen.getByRole('radio', { name: 'Cinzel' })).toBeChecked();
  expect(screen.getByLabelText('Text size')).toHaveAccessibilityValue({ now: 85 });
  await pressTab('Image');
  expect(screen.getByRole('button', { name: 'Remove image' })).toBeOnTheScreen();
});

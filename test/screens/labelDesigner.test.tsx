import { fireEvent, screen } from '@testing-library/react-native';
import { buildBatch, buildLabelSettings, buildReadings } from '../factories';
import { WRITE_STATEMENT_PATTERN } from '../fakes/sqlDriver';
import { listLabels, renderLabelDesigner } from '../labelDesigner';
import {
  enterText,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  waitUntilIdle,
} from '../renderApp';

test('a new label is prefilled from the batch', async () => {
  const services = await renderLabelDesigner({ readings: buildReadings([9, 1.09], [1, 0.995]) });

  await pressButton('Save');

  expect(await listLabels(services)).toMatchObject([
    {
      template: 'estate',
      font: 'playfairDisplay',
      title: 'Backyard Merlot',
      vintage: 2026,
      styleText: 'Red wine',
      abvText: '12.5% ABV',
    },
  ]);
});

test('a new mead label starts from the Honey template', async () => {
  await renderLabelDesigner({ batches: [buildBatch({ style: 'mead' })] });

  expect(screen.getByRole('radio', { name: 'Honey' })).toBeChecked();
});

test('a keystroke updates the preview', async () => {
  await renderLabelDesigner();
  await pressTab('Text');

  await enterText('Wine name', 'Damson');

  expect(
    screen.getByRole('img', { name: 'Estate label: Damson · 2026 · Red wine' }),
  ).toBeOnTheScreen();
});

test('a keystroke runs no database statement', async () => {
  const { sqlDriver } = await renderLabelDesigner({
    labelSettings: [buildLabelSettings({ imageFile: 'label.jpg' })],
  });
  await pressTab('Text');
  const { statementCount } = sqlDriver;

  await enterText('Wine name', 'Damson');
  await waitUntilIdle();

  expect(sqlDriver.statementCount).toBe(statementCount);
});

test('one tap adds the sulfite statement to the free text', async () => {
  await renderLabelDesigner({ labelSettings: [buildLabelSettings({ freeText: 'For Sunday' })] });
  await pressTab('Text');

  await pressControl('checkbox', 'Add “Contains sulfites”');

  expect(screen.getByLabelText('Your own words').props.value).toBe('For Sunday\nContains sulfites');
});

test('a second tap removes the sulfite statement', async () => {
  await renderLabelDesigner({
    labelSettings: [buildLabelSettings({ freeText: 'For Sunday\nContains sulfites' })],
  });
  await pressTab('Text');

  await pressControl('checkbox', 'Contains sulfites');

  expect(screen.getByLabelText('Your own words')).toHaveDisplayValue('For Sunday');
});

test('saving an invalid vintage from another tab shows the error', async () => {
  const services = await renderLabelDesigner();
  await pressTab('Text');
  await enterText('Vintage', '26');
  await pressTab('Font');

  await pressButton('Save');

  expect(screen.getByText('Enter a whole number from 1900 to 2100')).toBeOnTheScreen();
  expect(await listLabels(services)).toEqual([]);
});

test('a colour slider changes the selected colour only', async () => {
  const services = await renderLabelDesigner();
  await pressTab('Colours');
  await pressRadio('Lettering');

  fireEvent(screen.getByLabelText('Lightness'), 'valueChange', 0);
  await pressButton('Save');

  expect(await listLabels(services)).toMatchObject([{ bgColor: '#F4ECDD', textColor: '#000000' }]);
});

test('the hue is kept while the colour is black', async () => {
  await renderLabelDesigner();
  await pressTab('Colours');

  fireEvent(screen.getByLabelText('Lightness'), 'valueChange', 0);

  expect(screen.getByLabelText('Hue')).toHaveAccessibilityValue({ now: 39 });
});

test('similar colours show a warning', async () => {
  await renderLabelDesigner({ labelSettings: [buildLabelSettings({ textColor: '#FFFFFF' })] });

  expect(screen.getByText(/^Hard to read/)).toBeOnTheScreen();
});

test('saving an unchanged label keeps the stored record, unknown ids included', async () => {
  const settings = buildLabelSettings({ template: 'retired', font: 'comic', bgColor: 'red' });
  const services = await renderLabelDesigner({ labelSettings: [settings] });

  await pressButton('Save');

  expect(await listLabels(services)).toEqual([settings]);
});

test('a second save can restore the value that the label opened with', async () => {
  const services = await renderLabelDesigner({ labelSettings: [buildLabelSettings()] });
  await pressRadio('Kraft');
  await pressButton('Save');

  await pressRadio('Estate');
  await pressButton('Save');

  expect(await listLabels(services)).toMatchObject([
    { template: 'estate', font: 'playfairDisplay' },
  ]);
});

test('a failed save shows an error and keeps the text', async () => {
  const { sqlDriver } = await renderLabelDesigner();
  await pressTab('Text');
  await enterText('Wine name', 'Damson');
  sqlDriver.failingPattern = WRITE_STATEMENT_PATTERN;

  await pressButton('Save');

  expect(screen.getByText(/^That couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Wine name')).toHaveDisplayValue('Damson');
});

test('leaving with unsaved changes asks first', async () => {
  await renderLabelDesigner();
  await pressRadio('Kraft');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving after a save does not ask', async () => {
  await renderLabelDesigner();
  await pressRadio('Kraft');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.queryByRole('tab', { name: 'Template' })).not.toBeOnTheScreen();
});

test('leaving the Text tab without a change does not ask', async () => {
  await renderLabelDesigner();
  await pressTab('Text');

  await pressButton('Back');

  expect(screen.queryByRole('tab', { name: 'Template' })).not.toBeOnTheScreen();
});

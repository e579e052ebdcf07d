import { screen } from '@testing-library/react-native';
import { fonts } from '../../src/constants/theme';
import { bundledContent } from '../../src/data/learnContent';
import * as learnContentService from '../../src/services/learnContent';
import { enterText, pressButton, pressControl, pressTab, renderApp } from '../renderApp';

const SEARCH_LABEL = 'Search guides and terms';

async function openLearn() {
  await renderApp();
  await pressTab('Learn');
}

async function openGuide(title) {
  await openLearn();
  await pressButton(new RegExp(`^${title}`));
}

describe('loading', () => {
  let loadContent;
  beforeEach(() => {
    loadContent = jest.spyOn(learnContentService, 'loadLearnContent');
  });
  afterEach(() => loadContent.mockRestore());

  test('launching the app does not load the content', async () => {
    await renderApp();
    expect(loadContent).not.toHaveBeenCalled();
  });

  test('a skeleton shows while the content loads', async () => {
    loadContent.mockReturnValueOnce(new Promise(() => {}));
    await openLearn();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('Try again loads the content after a failure', async () => {
    loadContent.mockRejectedValueOnce(new Error('Module failed to load'));
    await openLearn();
    await pressButton('Try again');
    expect(await screen.findByRole('heading', { name: 'Guides' })).toBeOnTheScreen();
  });
});

describe('guides', () => {
  test.each(bundledContent.guides)('$id renders every section', async ({ title, sections }) => {
    await openGuide(title);
    for (const { heading } of sections)
      expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });

  test('the guide list opens a guide', async () => {
    await openLearn();
    await pressButton('See all guides');
    await pressButton(/^Staying safe/);
    expect(screen.getByRole('heading', { name: 'Staying safe' })).toBeOnTheScreen();
  });

  test('a linked term opens its definition', async () => {
    await openGuide('Your first batch');
    await pressControl('link', 'trial jar');
    expect(screen.getByText(/^A tall, narrow cylinder/)).toBeOnTheScreen();
  });

  test('Back returns from a linked guide to the guide that linked it', async () => {
    await openGuide('Your first batch');
    await pressButton(/^Bottling day/);
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Your first batch' })).toBeOnTheScreen();
  });

  test('a calculator link opens the calculator', async () => {
    await openGuide('Sulfite and stabilising');
    await pressButton(/^Sulfite dose/);
    expect(screen.getByRole('heading', { name: 'Sulfite dose' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('a match is shown in bold', async () => {
    await openLearn();
    await enterText(SEARCH_LABEL, 'ULLAGE');
    expect(await screen.findByText('ullage')).toHaveStyle({ fontFamily: fonts.bold });
  });

  test('a guide result opens the guide', async () => {
    await openLearn();
    await enterText(SEARCH_LABEL, 'sulphite');
    await pressButton(/^Sulfite and stabilising/);
    expect(screen.getByRole('heading', { name: 'How much sulfite' })).toBeOnTheScreen();
  });

  test('a query without matches shows the empty state', async () => {
    await openLearn();
    await enterText(SEARCH_LABEL, 'zymurgy');
    expect(await screen.findByText('Nothing matches that')).toBeOnTheScreen();
  });
});

describe('definitions', () => {
  test('the glossary opens a definition', async () => {
    await openLearn();
    await pressButton('See all terms');
    await pressButton(/^Acetobacter/);
    expect(screen.getByText(/often arrive on fruit flies/)).toBeOnTheScreen();
  });

  test('a definition opens its guide', async () => {
    await openLearn();
    await pressButton(/^Specific gravity/);
    await pressButton('Guide');
    expect(await screen.findByRole('heading', { name: 'Take a reading' })).toBeOnTheScreen();
  });

  test('a form field opens its definition', async () => {
    await renderApp();
    await pressButton('Calculators');
    await pressButton(/^Sulfite dose/);
    await pressButton('What is pH?');
    expect(await screen.findByText(/^How strong the acid is/)).toBeOnTheScreen();
  });
});

import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const bundledFontUrls = import.meta.glob<string>('../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Declares each bundled font under its file name, as Android does, and loads it. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries({ ...bundledFontUrls, 'Ionicons.ttf': ioniconsUrl }).map(
    ([path, url]) => ({
      family: path.replace(/^.*\/|\.ttf$/g, ''),
      url,
    }),
  );
  const styleElement = document.createElement('style');
  styleElement.textContent = fonts
    .map(({ family, url }) => `@font-face { font-family: "${family}"; src: url("${url}"); }`)
    .join('\n');
  document.head.append(styleElement);
  await Promise.all(fonts.map(({ family }) => document.fonts.load(`16px "${family}"`)));
}

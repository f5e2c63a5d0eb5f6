import './preview.css';

const MIN_FRAMED_WINDOW_WIDTH = 900;

const rootElement = document.getElementById('root')!;
const query = new URLSearchParams(location.search);

if (window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH && query.get('frame') !== 'off') {
  const { startPanel } = await import('./panel/startPanel');
  startPanel(rootElement);
} else {
  const { startApp } = await import('./browser/startApp');
  await startApp(rootElement, query);
}

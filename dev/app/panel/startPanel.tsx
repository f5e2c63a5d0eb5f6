import { createRoot } from 'react-dom/client';

import './panel.css';
import { PreviewPage } from './PreviewPage';

export function startPanel(rootElement: HTMLElement): void {
  createRoot(rootElement).render(<PreviewPage />);
}

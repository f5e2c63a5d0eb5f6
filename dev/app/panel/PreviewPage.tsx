import { useRef, useState } from 'react';

import { ScenarioPanel } from './ScenarioPanel';
import { SelectField } from './SelectField';

const DEVICES = {
  '390 × 844': { width: 390, height: 844, insetTop: 47, insetBottom: 34 },
  '320 × 568': { width: 320, height: 568, insetTop: 20, insetBottom: 0 },
  '768 × 1024': { width: 768, height: 1024, insetTop: 24, insetBottom: 20 },
};
const FRAME_MARGIN = 56;

type DeviceName = keyof typeof DEVICES;

/** The app runs in an iframe, so that its window size and modals are the phone's. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [deviceName, setDeviceName] = useState<DeviceName>('390 × 844');
  const { width, height, insetTop, insetBottom } = DEVICES[deviceName];
  const scale = Math.min(1, (window.innerHeight - FRAME_MARGIN) / height);

  return (
    <main className="preview">
      <div className="phone" style={{ width: width * scale, height: height * scale }}>
        <iframe
          ref={frameRef}
          title="Lunula"
          src={`?frame=off&insetTop=${insetTop}&insetBottom=${insetBottom}`}
          style={{ width, height, scale }}
        />
      </div>
      <ScenarioPanel getAppWindow={() => frameRef.current!.contentWindow!}>
        <SelectField<DeviceName>
          label="screen"
          options={Object.keys(DEVICES) as DeviceName[]}
          value={deviceName}
          onChange={setDeviceName}
        />
      </ScenarioPanel>
    </main>
  );
}

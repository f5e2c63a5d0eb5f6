import { useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { browserScenario } from '../browser/browserScenario';
import { SCENARIO_OPTIONS, type Scenario } from '../fakes/scenario';
import {
  MODEL_SCENARIOS,
  SUBSCRIPTION_EVENTS,
  type Ledger,
  type PreviewControls,
} from '../PreviewControls';
import { SelectField } from './SelectField';

const LEDGERS: Record<string, Ledger> = {
  'No purchases': {},
  '1 credit': { packCredits: 1 },
  'Monthly, 0 used': { plan: 'monthly' },
  'Weekly, 5 used': { plan: 'weekly', planUsed: 5 },
  'Weekly, 4 used, 10 credits': { plan: 'weekly', planUsed: 4, packCredits: 10 },
};

type Command = (controls: PreviewControls) => void | Promise<void>;

/** The app restarts after each of these. */
const RESTART_COMMANDS: Record<string, Command> = {
  'Kill and restart': () => {},
  Reinstall: controls => controls.uninstallApp(),
  'Delete result files': controls => controls.deleteFiles('design-'),
  'Fill to 1,000 designs': controls => controls.duplicateDesigns(1000),
};

export function ScenarioPanel({
  getAppWindow,
  children,
}: PropsWithChildren<{ getAppWindow(): Window }>) {
  const scenario = useStore(browserScenario);
  const [status, setStatus] = useState('');

  function renderButton(label: string, command: Command) {
    async function runCommand(): Promise<void> {
      setStatus(`${label}: running`);
      try {
        await command(getAppWindow().lunulaPreview);
        setStatus(`${label}: done`);
      } catch (error) {
        setStatus(String(error));
      }
    }
    return (
      <button key={label} type="button" onClick={runCommand}>
        {label}
      </button>
    );
  }

  return (
    <aside className="panel" aria-label="Scenario panel">
      <h2>Device</h2>
      {children}
      {(Object.keys(SCENARIO_OPTIONS) as (keyof Scenario)[]).map(name => (
        <SelectField
          key={name}
          label={name}
          options={SCENARIO_OPTIONS[name]}
          value={scenario[name]}
          onChange={value => browserScenario.setState({ [name]: value })}
        />
      ))}

      <h2>Model</h2>
      {MODEL_SCENARIOS.map(name => renderButton(name, controls => controls.setModelScenario(name)))}

      <h2>Balance</h2>
      {Object.entries(LEDGERS).map(([label, ledger]) =>
        renderButton(label, controls => controls.setLedger(ledger)),
      )}

      <h2>Store events</h2>
      {renderButton('approve_pending', controls => controls.approvePendingPurchases())}
      {SUBSCRIPTION_EVENTS.map(event =>
        renderButton(event, controls => controls.sendSubscriptionEvent(event)),
      )}

      <h2>App</h2>
      {Object.entries(RESTART_COMMANDS).map(([label, command]) =>
        renderButton(label, async controls => {
          await command(controls);
          getAppWindow().location.reload();
        }),
      )}
      <p role="status">{status}</p>
    </aside>
  );
}

import { SERVER_MODES, type ServerMode } from '../standIns/simulateNetwork';
import { PanelSection, type SectionProps, useStoreValue } from './PanelSection';

export const NetworkSection = ({ services: { networkMonitor, serverMode } }: SectionProps) => {
  const isOnline = useStoreValue({
    getValue: networkMonitor.isOnline,
    subscribe: networkMonitor.onChange,
  });
  const mode = useStoreValue(serverMode);

  return (
    <PanelSection title="Network">
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={!isOnline}
            onChange={event => networkMonitor.setOnline(!event.target.checked)}
          />
          Airplane mode
        </label>
        <label>
          Server
          <select
            value={mode}
            onChange={event => serverMode.setValue(event.target.value as ServerMode)}
          >
            {SERVER_MODES.map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
      </div>
    </PanelSection>
  );
};

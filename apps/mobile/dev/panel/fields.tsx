import type { ReactElement, ReactNode } from 'react';

import type { PickedFile } from '../../src/device/types';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ActionRowProps {
  title: string;
  detail: string;
  /** Click handlers by button label. */
  actions: Record<string, () => void>;
}

export function ActionRow({ title, detail, actions }: ActionRowProps): ReactElement {
  return (
    <div className="row" role="group" aria-label={title}>
      <span>
        {title}
        <small>{detail}</small>
      </span>
      {Object.entries(actions).map(([label, handleClick]) => (
        <button key={label} type="button" onClick={handleClick}>
          {label}
        </button>
      ))}
    </div>
  );
}

function Field({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <label className="row">
      <span>{label}</span>
      {children}
    </label>
  );
}

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <Field label={label}>
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </Field>
  );
}

export function TextField({ label, value, onChange }: FieldProps<string>): ReactElement {
  return (
    <Field label={label}>
      <input type="text" value={value} onChange={(event) => onChange(event.target.value)} />
    </Field>
  );
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <Field label={label}>
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </Field>
  );
}

interface FileFieldProps extends Omit<FieldProps<PickedFile>, 'value'> {
  accept?: string;
}

export function FileField({ label, accept, onChange }: FileFieldProps): ReactElement {
  return (
    <Field label={label}>
      <input
        type="file"
        accept={accept}
        onChange={(event) => {
          const file = event.target.files?.[0];
          if (!file) return;
          const { name, type: mimeType, size: byteCount } = file;
          onChange({ uri: URL.createObjectURL(file), name, mimeType, byteCount });
        }}
      />
    </Field>
  );
}

interface CopyRowProps extends Partial<Pick<ActionRowProps, 'actions'>> {
  title: string;
  text?: string;
}

export function CopyRow({ title, text, actions }: CopyRowProps): ReactElement | null {
  if (!text) return null;
  // The clipboard accepts writes only from the focused document, which holds the panel.
  const copyText = (): void => void window.parent.navigator.clipboard.writeText(text);
  return <ActionRow title={title} detail={text} actions={{ Copy: copyText, ...actions }} />;
}

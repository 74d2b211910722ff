import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type { RoadNotice } from '../../../../src/types/roadworks';
import { faultsOf, noticeOf } from '../../../roadworks/notice';
import { Dialog } from '../Dialog';
import { Failure } from '../Failure';
import { api } from '../api';
import { EndFields } from './EndFields';
import { Field } from './Field';
import { type Form, draftOf, emptyForm, formOf } from './noticeForm';

interface Props {
  /** Absent for a new one. */
  notice?: RoadNotice;
  onDone: (news: string) => void;
  onClose: () => void;
}

export function NoticeDialog({ notice, onDone, onClose }: Props) {
  const fields = useRef<HTMLFieldSetElement>(null);
  const [opened] = useState(() => (notice ? formOf(notice) : emptyForm()));
  const [form, setForm] = useState(opened);
  const [isTried, setIsTried] = useState(false);
  const save = useMutation({
    mutationFn: (saved: RoadNotice) =>
      api.editNotices(notice ? 'Edited by hand' : 'Entered by hand', [saved]),
    onSuccess: (_, { title }) => onDone(`Saved: ${title}`),
  });
  // Opening the dialog would undo an autoFocus.
  useEffect(() => fields.current?.querySelector('input')?.focus(), []);

  const draft = draftOf(form, notice);
  const faults = isTried ? faultsOf(draft) : {};
  const change = (changed: Partial<Form>) => setForm({ ...form, ...changed });
  const field = (name: 'title' | 'roads' | 'starts' | 'ends') => ({
    value: form[name],
    error: faults[name] && `This ${faults[name]}.`,
    onText: (text: string) => change({ [name]: text }),
  });

  function submit() {
    flushSync(() => setIsTried(true));
    if (Object.keys(faultsOf(draft)).length) {
      fields.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
    } else save.mutate(noticeOf(draft));
  }

  return (
    <Dialog
      title={notice ? 'Edit a notice' : 'New notice'}
      action={{ label: 'Save', isWaiting: save.isPending, onSubmit: submit }}
      isLocked={save.isPending}
      hasTyping={form !== opened}
      onClose={onClose}
    >
      <fieldset ref={fields}>
        <Field label="What drivers read" {...field('title')} />
        <EndFields form={form} faults={faults} onChange={change} />
        <div className="fields">
          <Field label="Road, if it has a number" hint="Such as D650, O-4 or 08-05" {...field('roads')} />
          <div className="field">
            <label>
              Traffic
              <select
                value={String(form.closure)}
                onChange={event => change({ closure: event.target.value === 'true' })}
              >
                <option value="false">Open, with roadworks</option>
                <option value="true">Closed</option>
              </select>
            </label>
          </div>
        </div>
        <div className="fields">
          <Field label="Starts" type="datetime-local" hint="On Turkey’s clock" {...field('starts')} />
          <Field label="Ends" type="datetime-local" hint="Empty until further notice" {...field('ends')} />
        </div>
      </fieldset>
      <Failure error={save.error} />
    </Dialog>
  );
}

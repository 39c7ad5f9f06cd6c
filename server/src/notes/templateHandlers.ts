import { isPresetTemplate, withPresetTemplates, type NoteTemplate } from '@wellness/core';
import { getPractitioner } from '../accounts/practitioners';
import type { Handlers } from '../base/http/handler';
import { invalid } from '../base/refusal';
import type { Write } from '../base/runtime/write';
import { writePractice } from '../base/runtime/writePractice';
import { noteTemplates } from './noteTemplates';

/** A preset gets its row when it is first changed. */
async function storeIfPreset(write: Write, id: string): Promise<void> {
  const preset = withPresetTemplates(write.practitioner, []).find((template) => template.id === id);
  if (preset && !(await noteTemplates.find(write, id))) await noteTemplates.insert(write, preset, id);
}

export const templateHandlers = {
  async listNoteTemplates(call): Promise<{ items: NoteTemplate[] }> {
    const stored = (await noteTemplates.select(call).execute()).map(noteTemplates.recordOf);
    return { items: withPresetTemplates(await getPractitioner(call), stored) };
  },

  createNoteTemplate: (call) =>
    writePractice(call, (write) =>
      noteTemplates.createOnce(write, call.body.id, () =>
        noteTemplates.insert(write, call.body, call.body.id),
      ),
    ),

  updateNoteTemplate: (call) =>
    writePractice(call, async (write) => {
      await storeIfPreset(write, call.params.id);
      const template = await noteTemplates.get(write, call.params.id, call.body.version);
      return noteTemplates.recordOf(await noteTemplates.revise(write, template, call.body));
    }),

  async deleteNoteTemplate(call) {
    // Without its row it would be offered again, as it first was.
    if (isPresetTemplate(call.practitionerId, call.params.id))
      throw invalid({ id: 'A preset cannot be deleted. Hide it.' });
    await writePractice(call, (write) => noteTemplates.remove(write, call.params.id));
  },
} satisfies Partial<Handlers>;

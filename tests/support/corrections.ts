import { settle } from './phone';

export const figuresOf = ({ distanceM, durationSec }) => [Math.round(distanceM), Math.round(durationSec)];
export const only = (app) => app.runs.all[0];

export async function edit(app, fields, target = only(app)) {
  const form = app.editRun(target);
  form.change(fields);
  await form.submit();
  await settle(app);
  return form;
}

export async function trim(app, fields, target = only(app)) {
  const form = await app.trimRun(target);
  form.change(fields);
  await form.submit();
  await settle(app);
  return form;
}

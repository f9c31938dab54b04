import type { TestLogin } from '../../testLogins';

const STYLE = `
  body { margin: 0; padding: 24px; background: #f1f3f4; color: #202124; font: 16px/1.4 system-ui }
  main { max-width: 380px; margin: auto; padding: 24px; border-radius: 16px; background: white }
  h1 { margin: 0; font-size: 22px }
  p, small { color: #50545a }
  label, small { display: block }
  label { padding: 12px 0 }
  button { width: 100%; margin-top: 8px; padding: 12px; border: 1px solid #c4c7cc;
    border-radius: 10px; background: none; font: inherit; cursor: pointer }
  button[name=login] { text-align: left }`;

export function consentPage(provider: string, logins: TestLogin[], asksForTasks: boolean): string {
  const choices = logins.map(
    ({ id, name, hint }) =>
      `<button name="login" value="${id}">${name} <small>${hint}</small></button>`,
  );
  const tasks =
    '<label><input type="checkbox" name="tasks" checked> Let Foredue edit your tasks</label>';

  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${provider} stand-in</title>
<style>${STYLE}</style>
<main>
  <h1>Choose a test login</h1>
  <p>This page stands in for ${provider}. Nothing leaves this computer.</p>
  <form method="post">${asksForTasks ? tasks : ''}${choices.join('')}<button>Cancel</button></form>
</main>`;
}

export function htmlPage(service: 'Google' | 'Meta', heading: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${service} stand-in</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; margin: 0; padding: 16px; background: #f0f2f5; color: #1c1e21 }
  main { max-width: 420px; margin: auto; padding: 20px; border-radius: 8px; background: #fff }
  h1 { font-size: 22px } h2 { font-size: 17px; margin: 28px 0 0 }
  label { display: block; margin-top: 8px }
  input[type=text], button { box-sizing: border-box; width: 100%; padding: 10px; border-radius: 6px; font: inherit }
  input[type=text] { border: 1px solid #8d949e }
  button { margin-top: 12px; border: 0; background: #0866ff; color: #fff; overflow-wrap: anywhere; cursor: pointer }
  button.plain { background: #e4e6eb; color: inherit }
  [role=status] { padding: 10px; border-radius: 6px; background: #e7f3ff }
</style>
<main><small>A local stand-in for ${service}</small><h1>${heading}</h1>${content}</main>`;
}

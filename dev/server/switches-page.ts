import { faultSchema, type Fault } from "./faults";
import { htmlPage } from "./html";

const choices: Record<Fault["mode"], string> = {
  none: "<b>Work</b> as the real server does",
  delay: "<b>Delay</b> every call. The app gives up after 15 seconds",
  fail: "<b>Fail</b> every call with a 500",
  refuse: "<b>Refuse</b> all work with a 422",
  drop: "<b>Drop the reply</b> after saving the work",
};

const STYLE = `
  form { max-width: 36rem; }
  fieldset { border: 1px solid #c5d0d3; border-radius: 12px; }
  label { display: block; padding: 0.6rem 0; }`;

const SCRIPT = `
  const form = document.querySelector("form");
  form.onsubmit = event => event.preventDefault();
  form.onchange = async () => {
    const fault = { mode: form.mode.value, delaySeconds: form.delaySeconds.valueAsNumber };
    const headers = { "content-type": "application/json" };

    form.result.value = await fetch("/dev/faults", { method: "PUT", headers, body: JSON.stringify(fault) })
      .then(async reply => (reply.ok ? "Switched." : (await reply.json()).message))
      .catch(() => "The stand-in isn't running.");
  };`;

export function switchesPage(fault: Fault): string {
  const radios = faultSchema.shape.mode.options.map(mode => {
    const checked = mode === fault.mode ? "checked" : "";
    return `<label><input type="radio" name="mode" value="${mode}" ${checked}> ${choices[mode]}</label>`;
  });

  return htmlPage(
    "Baton stand-in",
    STYLE,
    `<form autocomplete="off">
      <fieldset><legend>The server should</legend>${radios.join("")}</fieldset>
      <label>Seconds of delay
        <input type="number" name="delaySeconds" min="0" max="120" value="${fault.delaySeconds}">
      </label>
      <output name="result"></output>
    </form>
    <p><a href="/dev/labels">Demo labels to print or scan</a></p>
    <script>${SCRIPT}</script>`,
  );
}

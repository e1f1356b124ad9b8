const FAILURE_MESSAGE = "That did not reach the server. Check the connection and try again.";

function showError(form, message) {
  const alert = form.querySelector("[role=alert]");
  alert.textContent = message;
  alert.hidden = false;
}

/** Copies unsent text from the other forms to `page`, such as a reply begun before a correction. */
function copyDrafts(page, postedForm) {
  for (const { form, name, value } of document.querySelectorAll("textarea")) {
    if (form === postedForm) continue;
    const field = page.querySelector(`[action="${form.getAttribute("action")}"] [name="${name}"]`);
    if (field) field.value = value;
  }
}

// Posts in the background, so that a refusal appears in the form and keeps what was typed.
async function postForm(form, submitter) {
  const body = new URLSearchParams(new FormData(form, submitter));
  const response = await fetch(form.getAttribute("action"), { method: "POST", body });
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  if (!response.ok) {
    showError(form, page.getElementById("error-message")?.textContent ?? FAILURE_MESSAGE);
    return;
  }
  copyDrafts(page, form);
  // Navigating would load the page again, and log what it shows a second time.
  if (response.redirected) history.pushState(null, "", response.url);
  document.title = page.title;
  document.body = page.body;
  window.scrollTo(0, 0);
  document.querySelector("[autofocus]")?.focus();
}

window.addEventListener("popstate", () => location.reload());

document.addEventListener("submit", async (event) => {
  const form = event.target;
  if (form.method !== "post") return;
  event.preventDefault();
  if (document.body.ariaBusy === "true") return;
  const confirmation = event.submitter?.dataset.confirmation;
  if (confirmation && !confirm(confirmation)) return;

  document.body.ariaBusy = "true";
  try {
    await postForm(form, event.submitter);
  } catch {
    showError(form, FAILURE_MESSAGE);
  } finally {
    document.body.ariaBusy = "false";
  }
});

document.addEventListener("click", (event) => {
  const button = event.target.closest("[data-rotates]");
  if (!button) return;
  const image = document.getElementById(button.dataset.rotates);
  image.dataset.quarterTurns = (Number(image.dataset.quarterTurns ?? 0) + 1) % 4;
});

document.addEventListener("keydown", (event) => {
  // A held key must not decide the next worker's ID as well.
  if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
  if (event.target.matches("input, textarea, select")) return;
  document.querySelector(`[aria-keyshortcuts="${CSS.escape(event.key.toLowerCase())}"]`)?.click();
});

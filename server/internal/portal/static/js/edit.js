// Asks before leaving the edit form with unsaved changes. The form also works without this script.

const form = document.getElementById('editor');

function serializeForm() {
  return new URLSearchParams(new FormData(form)).toString();
}

const initialValues = serializeForm();
let isSubmitting = false;

form.addEventListener('submit', () => {
  isSubmitting = true;
});

// Typing after a submission means that it was cancelled, or that the user came back to this page.
form.addEventListener('input', () => {
  isSubmitting = false;
});

window.addEventListener('beforeunload', (event) => {
  const hasUnsavedChanges = 'unsaved' in form.dataset || serializeForm() !== initialValues;
  if (hasUnsavedChanges && !isSubmitting) event.preventDefault();
});

package mail

import (
	"context"
	"fmt"
	"net/url"

	"tercio/server/internal/locale"
)

var resetMessages = map[locale.Language]struct{ subject, bodyFormat string }{
	locale.English: {
		subject: "Reset your Tercio password",
		bodyFormat: `Open this link to choose a new password for your Tercio account:

%s

The link works once and expires in an hour. You will then need to sign in again on each of your devices.

If you didn't ask for this, you can ignore this e-mail. Your password stays the same.
`,
	},
	locale.Italian: {
		subject: "Reimposta la tua password di Tercio",
		bodyFormat: `Apri questo link per scegliere una nuova password per il tuo account Tercio:

%s

Il link funziona una sola volta e scade tra un'ora. Dovrai poi accedere di nuovo su ogni tuo dispositivo.

Se non l'hai chiesto tu, puoi ignorare questa e-mail. La tua password resta la stessa.
`,
	},
}

// SendPasswordReset e-mails recipient a link to the portal's page for choosing a new password.
func (s *Sender) SendPasswordReset(ctx context.Context, recipient, token string, language locale.Language) error {
	link := s.publicURL + "/portal/reset-password?token=" + url.QueryEscape(token)
	message := resetMessages[language]
	return s.sendText(ctx, recipient, message.subject, fmt.Sprintf(message.bodyFormat, link))
}

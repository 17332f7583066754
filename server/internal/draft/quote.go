package draft

import (
	"strings"

	"dunlin/server/api"
	"dunlin/server/internal/i18n"
	"dunlin/server/internal/mail/markup"
	"dunlin/server/internal/model"
	"dunlin/server/internal/platform/sliceutil"
)

// quoteDateLayout reads the same in every language. The server does not know the author's time zone.
const quoteDateLayout = "2006-01-02 15:04 MST"

// appendQuote returns the body followed by the source message. Only a forward of HTML mail has an
// HTML version, because there the original's layout is what the recipient should see.
func appendQuote(content Content, source model.Message, translator i18n.Translator) (text, html string) {
	body := strings.TrimRight(content.Body, "\r\n") + "\n\n"
	if content.Kind == api.DraftKindReply {
		return body + formatAttribution(source, translator) + "\n" + prefixLines(source.BodyText), ""
	}
	introduction := body + formatForwardHeader(source, translator) + "\n"
	if source.BodyHTML != "" {
		html = markup.ConvertText(introduction) + source.BodyHTML
	}
	return introduction + source.BodyText, html
}

func formatAttribution(source model.Message, translator i18n.Translator) string {
	return translator.Translate("quote.attribution", i18n.Values{
		"date":   source.SentAt.UTC().Format(quoteDateLayout),
		"sender": source.Sender.FormatText(),
	})
}

func prefixLines(text string) string {
	var quoted strings.Builder
	for line := range strings.Lines(strings.TrimSpace(text)) {
		line = strings.TrimRight(line, "\r\n")
		if line != "" && !strings.HasPrefix(line, ">") {
			line = " " + line
		}
		quoted.WriteString(">" + line + "\n")
	}
	return quoted.String()
}

func formatForwardHeader(source model.Message, translator i18n.Translator) string {
	var header strings.Builder
	header.WriteString("---------- " + translator.Translate("quote.forwardedMessage", nil) + " ----------\n")
	for _, field := range []struct{ labelKey, value string }{
		{"quote.from", source.Sender.FormatText()},
		{"quote.date", source.SentAt.UTC().Format(quoteDateLayout)},
		{"quote.subject", source.Subject},
		{"quote.to", formatAddresses(source.ToRecipients)},
		{"quote.cc", formatAddresses(source.CcRecipients)},
	} {
		if field.value != "" {
			header.WriteString(translator.Translate(field.labelKey, nil) + ": " + field.value + "\n")
		}
	}
	return header.String()
}

func formatAddresses(addresses []model.Address) string {
	return strings.Join(sliceutil.Map(addresses, model.Address.FormatText), ", ")
}

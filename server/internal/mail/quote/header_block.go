package quote

import (
	"regexp"
	"slices"
	"strings"
)

// A header block is the copy of From, Sent, To and Subject that Outlook puts above a quoted email.
const (
	maxHeaderBlockLineCount = 8
	minHeaderBlockFields    = 3
	maxLabelLength          = 40
	maxSeparatorLength      = 200
)

var (
	fromLabels = strings.Split("from|von|de|da|van|från|fra|frá|od|nadawca|mittente|lähettäjä|feladó|kimden|de la|dari|từ|"+
		"от|від|από|من|از|מאת|จาก|差出人|发件人|寄件者|보낸 사람", "|")
	otherLabels = strings.Split("to|cc|reply-to|an|à|a|pour|para|aan|till|til|do|komu|adresat|vastaanottaja|címzett|kime|către|kepada|đến|"+
		"кому|προς|إلى|به|אל|ถึง|宛先|收件人|收件者|받는 사람|"+
		"sent|date|gesendet|datum|envoyé|envoyé le|message du|enviado|enviado el|enviada|enviada em|fecha|inviato|data|verzonden|skickat|sendt|dato|"+
		"wysłano|odesláno|lähetetty|elküldve|gönderildi|tarih|trimis|dikirim|đã gửi|отправлено|надіслано|дата|στάλθηκε|"+
		"تاريخ الإرسال|ارسال|נשלח|ส่ง|送信日時|日付|发送时间|日期|寄件日期|보낸 날짜|"+
		"subject|betreff|objet|sujet|asunto|assunto|oggetto|onderwerp|ämne|emne|temat|předmět|aihe|tárgy|konu|subiect|subjek|chủ đề|"+
		"тема|θέμα|الموضوع|موضوع|נושא|ชื่อเรื่อง|件名|主题|主旨|제목", "|")
	originalMessagePattern = regexp.MustCompile(`(?i)^((original|forwarded|reply) message|.+ wrote|(ursprüngliche|original|antwort|weitergeleitete)[ -]nachricht|` +
		`message (d'origine|original|transféré)|mensa(je|gem) original|messaggio originale|oorspronkelijk bericht|oprindelig (meddelelse|besked)|` +
		`opprinnelig melding|ursprungligt meddelande|исходное сообщение|原始邮件|元のメッセージ)$`)
)

// isOriginalMessageSeparator matches "-----Original Message-----" and its translations. Other
// languages are recognized by the header block that follows their separator.
func isOriginalMessageSeparator(line string) bool {
	return isSeparator(line) && originalMessagePattern.MatchString(strings.Trim(line, "-* "))
}

// isSeparator matches a horizontal rule with or without a title.
func isSeparator(line string) bool {
	if len(line) > maxSeparatorLength {
		return false
	}
	line = strings.Trim(line, "*")
	return line == "Begin forwarded message:" || slices.ContainsFunc([]string{"---", "___", "==="}, func(rule string) bool {
		return strings.HasPrefix(line, rule) && strings.HasSuffix(line, rule)
	})
}

func startsHeaderBlock(lines []string) bool {
	if !isKnownLabel(getLabel(lines[0])) {
		return false
	}
	fieldCount, hasFrom, hasAddress := 0, false, false
	for _, line := range lines[:min(len(lines), maxHeaderBlockLineCount)] {
		if line == "" {
			break
		}
		if label := getLabel(line); isKnownLabel(label) {
			fieldCount++
			hasFrom = hasFrom || slices.Contains(fromLabels, label)
		}
		hasAddress = hasAddress || strings.Contains(line, "@")
	}
	// A travel booking lists From, To and Date too, but with no address.
	return hasFrom && (fieldCount > minHeaderBlockFields || fieldCount == minHeaderBlockFields && hasAddress)
}

func isKnownLabel(label string) bool {
	return label != "" && (slices.Contains(fromLabels, label) || slices.Contains(otherLabels, label))
}

// getLabel returns the lower-case text before the colon of "*From:* Ana", or "".
func getLabel(line string) string {
	index := strings.IndexFunc(line[:min(len(line), maxLabelLength)], func(character rune) bool {
		return character == ':' || character == '：'
	})
	if index < 0 {
		return ""
	}
	return strings.ToLower(strings.Trim(line[:index], "* \u00a0"))
}

package quote

import "regexp"

var (
	replyPrefixPattern   = regexp.MustCompile(`(?i)^\s*(re|r|aw|sv|antw|odp|res|ynt|回复|回覆|答复|返信|회신|답장)\s*[:：]`)
	forwardPrefixPattern = regexp.MustCompile(`(?i)^\s*(fwd?|wg|tr|rv|i|enc|doorst|vb|vl|pd|转发|轉寄|轉發|転送|전달)\s*[:：]`)
)

// IsReplySubject reports whether subject starts with "Re:" or a translation of it.
func IsReplySubject(subject string) bool {
	return replyPrefixPattern.MatchString(subject)
}

// IsForwardSubject reports whether subject starts with "Fwd:" or a translation of it.
func IsForwardSubject(subject string) bool {
	return forwardPrefixPattern.MatchString(subject)
}

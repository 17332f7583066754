package markup

import (
	"net/url"
	"strings"

	"golang.org/x/net/html"
	"golang.org/x/net/html/atom"
)

// FindContentIDs returns the set of attachments, by Content-ID, that source shows as images.
func FindContentIDs(source string) map[string]bool {
	contentIDs := map[string]bool{}
	for token := range Tokenize(source) {
		if contentID := GetContentID(token); contentID != "" {
			contentIDs[contentID] = true
		}
	}
	return contentIDs
}

// GetContentID returns the Content-ID in the cid URL (RFC 2392) of an img tag, or "".
func GetContentID(tag html.Token) string {
	if tag.DataAtom != atom.Img {
		return ""
	}
	scheme, contentID, _ := strings.Cut(strings.TrimSpace(GetAttribute(tag, "src")), ":")
	if !strings.EqualFold(scheme, "cid") {
		return ""
	}
	return DecodeContentID(contentID)
}

// DecodeContentID removes percent-encoding, which senders apply to the URL, the header field or both.
func DecodeContentID(contentID string) string {
	if decoded, err := url.PathUnescape(contentID); err == nil {
		return decoded
	}
	return contentID
}

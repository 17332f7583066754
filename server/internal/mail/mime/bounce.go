package mime

import (
	"cmp"
	"slices"
	"strings"

	"github.com/jhillyerd/enmime/v2"
)

func isDeliveryStatus(part *enmime.Part) bool {
	return part.ContentType == "message/delivery-status" || part.ContentType == "message/global-delivery-status"
}

func isReturnedMessage(part *enmime.Part) bool {
	return slices.Contains([]string{"message/rfc822", "message/global", "text/rfc822-headers", "message/global-headers"}, part.ContentType)
}

// addDeliveryReport reads an RFC 3464 report from decoded parts, and links it to the message that
// it is about.
func (message *Message) addDeliveryReport(root *enmime.Part) {
	status := root.DepthMatchFirst(isDeliveryStatus)
	if status == nil {
		return
	}
	message.IsAutomatic = true
	// One group of fields describes the message, and one more each recipient.
	for remaining := status.Content[:min(len(status.Content), maxHeaderSize)]; len(remaining) > 0; {
		var group []byte
		group, remaining = splitHeader(remaining)
		if fields := readHeader(group); getKeyword(fields, "Action") == "failed" {
			recipient := cmp.Or(fields.Get("Original-Recipient"), fields.Get("Final-Recipient"))
			message.addBouncedRecipients(recipient[strings.Index(recipient, ";")+1:])
		}
	}
	if returned := root.DepthMatchFirst(isReturnedMessage); returned != nil {
		original := ParseHeader(returned.Content)
		message.addReferences(append(original.AlternateMessageIDs, original.MessageID)...)
	}
}

func (message *Message) addBouncedRecipients(addressList string) {
	for _, recipient := range parseAddresses(addressList) {
		if len(message.BouncedRecipients) < maxAddressCount && !slices.Contains(message.BouncedRecipients, recipient.Address) {
			message.BouncedRecipients = append(message.BouncedRecipients, recipient.Address)
			message.IsAutomatic = true
		}
	}
}

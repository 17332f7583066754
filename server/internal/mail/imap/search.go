package imap

import (
	"slices"
	"strconv"
	"strings"

	goimap "github.com/emersion/go-imap/v2"
)

// messageIDHeaders includes the headers to which providers move a Message-ID that they replace.
var messageIDHeaders = []string{"Message-ID", "X-Microsoft-Original-Message-ID", "X-Google-Original-Message-ID"}

// ListUIDs returns, in ascending order, the UIDs from firstUID up that the Selection covers. It omits
// hidden messages: those flagged \Deleted, and the drafts that other clients leave in Trash or All Mail.
func (client *Client) ListUIDs(firstUID UID) ([]UID, error) {
	if firstUID >= client.selection.NextUID {
		return nil, nil
	}
	// The range is closed because "n:*" includes the last message even when its UID is below n.
	return client.searchVisibleUIDs(goimap.UIDSet{{Start: firstUID, Stop: client.selection.NextUID - 1}})
}

// FilterUIDs returns those of uids that ListUIDs would list. Servers report success for a command
// on a UID that no longer exists, so a caller who needs to know must ask first.
func (client *Client) FilterUIDs(uids []UID) ([]UID, error) {
	return client.searchVisibleUIDs(goimap.UIDSetNum(uids...))
}

// CountDeletedMessages returns the number of messages that are flagged \Deleted and not yet expunged.
func (client *Client) CountDeletedMessages() (int, error) {
	uids, err := client.searchUIDs(goimap.SearchCriteria{Flag: []goimap.Flag{goimap.FlagDeleted}})
	return len(uids), err
}

// ListUnseenUIDs returns the UIDs without \Seen in ascending order.
func (client *Client) ListUnseenUIDs() ([]UID, error) {
	return client.searchUIDs(goimap.SearchCriteria{NotFlag: []goimap.Flag{goimap.FlagSeen}})
}

// HasMessageID reports whether a message has, or originally had, messageID (without angle brackets).
func (client *Client) HasMessageID(messageID string) (bool, error) {
	for _, header := range messageIDHeaders {
		field := goimap.SearchCriteriaHeaderField{Key: header, Value: "<" + messageID + ">"}
		uids, err := client.searchUIDs(goimap.SearchCriteria{Header: []goimap.SearchCriteriaHeaderField{field}})
		if err != nil || len(uids) > 0 {
			return len(uids) > 0, err
		}
	}
	return false, nil
}

func (client *Client) searchVisibleUIDs(uids goimap.UIDSet) ([]UID, error) {
	hidingFlags := []goimap.Flag{goimap.FlagDeleted}
	if client.selectedRole == RoleTrash || client.selectedRole == RoleAllMail {
		hidingFlags = append(hidingFlags, goimap.FlagDraft)
	}
	return client.searchUIDs(goimap.SearchCriteria{UID: []goimap.UIDSet{uids}, NotFlag: hidingFlags})
}

func (client *Client) searchUIDs(criteria goimap.SearchCriteria) ([]UID, error) {
	var uids []UID
	err := client.run("search UIDs", func() error {
		for _, window := range client.listSearchWindows() {
			criteria.SeqNum = window
			data, err := client.protocol.UIDSearch(&criteria, nil).Wait()
			if err != nil {
				return err
			}
			uids = append(uids, data.AllUIDs()...)
		}
		return nil
	})
	slices.Sort(uids)
	return slices.Compact(uids), err
}

// listSearchWindows splits a search for a server that silently cuts it off at its MESSAGELIMIT
// (RFC 9738). The windows descend, so a concurrent expunge can repeat a message but not skip one.
func (client *Client) listSearchWindows() [][]goimap.SeqSet {
	messageCount, limit := client.selection.MessageCount, client.getMessageLimit()
	if messageCount == 0 {
		return nil
	}
	if limit <= 0 {
		return [][]goimap.SeqSet{nil}
	}
	var windows [][]goimap.SeqSet
	for last := messageCount; last > 0; last -= limit {
		windows = append(windows, []goimap.SeqSet{{{Start: uint32(max(last-limit+1, 1)), Stop: uint32(last)}}})
	}
	return windows
}

func (client *Client) getMessageLimit() int {
	for capability := range client.capabilities {
		if value, isLimit := strings.CutPrefix(string(capability), "MESSAGELIMIT="); isLimit {
			limit, _ := strconv.Atoi(value)
			return limit
		}
	}
	return 0
}

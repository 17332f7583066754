package model

import "database/sql/driver"

// Address is a sender or recipient, stored as jsonb. It converts directly to and from mail.Address.
type Address struct {
	Name    string `json:"name,omitempty"`
	Address string `json:"address"`
}

// FormatText returns "Name <address>", or the address alone, without the quoting of a header field.
func (address Address) FormatText() string {
	if address.Name == "" {
		return address.Address
	}
	return address.Name + " <" + address.Address + ">"
}

// GormDataType keeps GORM from treating an Address as an association.
func (Address) GormDataType() string { return "jsonb" }

// Value implements driver.Valuer.
func (address Address) Value() (driver.Value, error) { return encodeJSONColumn(address) }

// Scan implements sql.Scanner.
func (address *Address) Scan(source any) error {
	*address = Address{}
	return decodeJSONColumn(source, address)
}

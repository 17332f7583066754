package model

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// List is a slice stored as a jsonb array. A nil List is stored as [].
type List[T any] []T

// GormDataType keeps GORM from treating a List of structs as an association.
func (List[T]) GormDataType() string { return "jsonb" }

// Value implements driver.Valuer.
func (list List[T]) Value() (driver.Value, error) {
	if list == nil {
		return "[]", nil
	}
	return encodeJSONColumn([]T(list))
}

// Scan implements sql.Scanner.
func (list *List[T]) Scan(source any) error {
	*list = nil
	return decodeJSONColumn(source, list)
}

func encodeJSONColumn(value any) (driver.Value, error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode %T as jsonb: %w", value, err)
	}
	return string(encoded), nil
}

func decodeJSONColumn(source, target any) error {
	encoded, isBytes := source.([]byte)
	if !isBytes {
		return fmt.Errorf("decode jsonb into %T: source is %T, expected []byte", target, source)
	}
	return json.Unmarshal(encoded, target)
}

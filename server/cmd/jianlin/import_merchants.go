package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"jianlin/server/api"
	"jianlin/server/internal/modules/catalog"
	"jianlin/server/internal/modules/merchantimport"
	"jianlin/server/internal/platform/database"
)

func newImportMerchantsCommand() *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import-merchants FILE",
		Short: "Create and update merchants from an XLSX or CSV file",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return runWithImporter(command.Context(), func(importer *merchantimport.Service) error {
				return importFile(command, importer, arguments[0], isDryRun)
			})
		},
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "report what would change, and write nothing")
	return command
}

func newWriteImportTemplateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "write-import-template > FILE.xlsx",
		Short: "Write the workbook that import-merchants reads to standard output",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithImporter(command.Context(), func(importer *merchantimport.Service) error {
				template, err := importer.BuildTemplate(command.Context())
				if err != nil {
					return err
				}
				_, err = template.WriteTo(command.OutOrStdout())
				return err
			})
		},
	}
}

func runWithImporter(ctx context.Context, run func(*merchantimport.Service) error) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer database.Close(db)
	return run(merchantimport.NewService(db, catalog.NewService(db)))
}

func importFile(command *cobra.Command, importer *merchantimport.Service, path string, isDryRun bool) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	command.PrintErrf("Checking %s\n", filepath.Base(path))
	report, err := importer.ImportMerchants(command.Context(), merchantimport.Request{
		Content:    file,
		FileName:   filepath.Base(path),
		IsDryRun:   isDryRun,
		OnProgress: newProgressPrinter(command.ErrOrStderr()),
	})
	if err != nil {
		return err
	}
	if _, err := io.WriteString(command.OutOrStdout(), formatReport(report)); err != nil {
		return err
	}
	if report.ErrorCount > 0 {
		return fmt.Errorf("nothing was written: the file has %d error(s)", report.ErrorCount)
	}
	return nil
}

func newProgressPrinter(output io.Writer) func(completedRowCount, totalRowCount int) {
	var bar *progressbar.ProgressBar
	return func(completedRowCount, totalRowCount int) {
		if bar == nil {
			bar = progressbar.NewOptions(totalRowCount, progressbar.OptionSetWriter(output), progressbar.OptionShowCount(),
				progressbar.OptionOnCompletion(func() { fmt.Fprintln(output) }))
		}
		// A failure to draw the bar must not abort the import.
		_ = bar.Set(completedRowCount)
	}
}

// formatReport lists the errors last, where a terminal still shows them.
func formatReport(report api.ImportReport) string {
	text := formatIssues("warning", report.Warnings, report.WarningCount) + formatIssues("error", report.Errors, report.ErrorCount)
	if report.ErrorCount > 0 {
		return text
	}
	text += fmt.Sprintf("%d rows: %d created, %d updated, %d unchanged, %d skipped; %d warning(s)\n",
		report.RowCount, report.CreatedCount, report.UpdatedCount, report.UnchangedCount, report.SkippedCount, report.WarningCount)
	if !report.IsWritten {
		text += "Dry run: nothing was written.\n"
	}
	return text
}

func formatIssues(severity string, issues []api.ImportIssue, totalCount int) string {
	var text strings.Builder
	for _, issue := range issues {
		fmt.Fprintf(&text, "%s: %s: %s\n", severity, formatIssuePosition(issue), issue.Message)
	}
	if totalCount > len(issues) {
		fmt.Fprintf(&text, "%s: %d more are not listed\n", severity, totalCount-len(issues))
	}
	return text.String()
}

func formatIssuePosition(issue api.ImportIssue) string {
	var parts []string
	if issue.SheetName != nil {
		parts = append(parts, fmt.Sprintf("sheet %q", *issue.SheetName))
	}
	if issue.RowNumber != nil {
		parts = append(parts, fmt.Sprintf("row %d", *issue.RowNumber))
	}
	if issue.Column != nil {
		parts = append(parts, "column "+*issue.Column)
	}
	if issue.Value != nil {
		parts = append(parts, fmt.Sprintf("value %q", *issue.Value))
	}
	if len(parts) == 0 {
		return "file"
	}
	return strings.Join(parts, ", ")
}
